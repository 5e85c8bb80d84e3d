export const STATEMENT_STYLE = `
@page { margin: 16mm }
* { box-sizing: border-box; margin: 0 }
body { background: #fff; color: #22291f; font: 10pt/1.4 system-ui, sans-serif; font-variant-numeric: tabular-nums }
article + article { break-before: page }
@media screen { article { max-width: 52rem; margin: auto; padding: 2rem; content-visibility: auto; contain-intrinsic-size: auto 40rem } }
h1, h2 { font: 600 14pt/1.3 Georgia, serif }
h1 { color: #23603a; font-size: 19pt }
h3, caption { font-size: 10pt; font-weight: 600; text-align: left }
h1, h2, p, td:nth-child(2) { overflow-wrap: break-word }
p { color: #5c6355; white-space: pre-line }
header, .for, .sums { display: flex; justify-content: space-between; align-items: flex-start; gap: 2rem }
header { padding-bottom: 1rem; border-bottom: 2px solid #23603a }
header > :last-child { flex-shrink: 0; text-align: right }
.for { margin: 1.25rem 0 0.75rem }
table { border-collapse: collapse }
th, td { padding: 0.2rem 0 0.2rem 1rem; text-align: right; vertical-align: top; white-space: nowrap }
th { color: #5c6355; font-size: 9pt; font-weight: 400 }
tr > :first-child { padding-left: 0; text-align: left }
.entries { width: 100% }
.entries tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal }
.entries tbody { border-top: 1px solid #e2dac8; break-inside: avoid }
.entries tbody > :first-child > td { padding-top: 0.4rem }
.entries tbody > :first-child > :is(:nth-child(2), :last-child) { font-weight: 600 }
.entries tbody > :last-child > td { padding-bottom: 0.4rem }
.entries tr + tr td { padding-top: 0; color: #5c6355; font-size: 9pt }
.sums { flex-wrap: wrap; padding-top: 1rem; border-top: 1px solid #22291f; break-inside: avoid }
.balance { min-width: 15rem; margin-left: auto }
.balance tr:last-child td { border-top: 1px solid #e2dac8; font: 600 14pt/1.8 Georgia, serif }
footer { margin-top: 1.5rem; padding: 0.75rem 1rem; border: 1px solid #e2dac8; border-radius: 0.75rem; break-inside: avoid }
`;

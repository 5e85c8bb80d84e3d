import type { ReactNode } from 'react';
import { useCoop, useFormat } from '../data/coop.tsx';
import classes from './paper.module.css';

interface Props {
  /** Which report this is. */
  kind: string;
  title: string;
  about?: string;
  date: string;
  children: ReactNode;
}

/** One sheet of a report: a card on screen, and the start of a page in print. */
export function Paper({ kind, title, about, date, children }: Props) {
  return (
    <section className={`${classes.paper} print-page`} aria-label={`${kind}: ${title}`}>
      <header>
        <div>
          <h2>{title}</h2>
          {about && <p>{about}</p>}
        </div>
        <p>
          <b>{useFormat().longDate(date)}</b>
          <br />
          {kind} · {useCoop().name}
        </p>
      </header>
      {children}
    </section>
  );
}

/** Plain elements, since a report has thousands of cells. A cell with a figure takes `data-numeric`. */
export function PaperTable({ label, children }: { label: string; children: ReactNode }) {
  return (
    <table className={classes.table} aria-label={label}>
      {children}
    </table>
  );
}

/** A box to tick with a pen or a finger. A tick lasts as long as the browser's tab. */
export function Tick({ id, children }: { id: string; children: ReactNode }) {
  const key = `ticked:${id}`;
  return (
    <label className={classes.tick}>
      <input
        type="checkbox"
        defaultChecked={sessionStorage.getItem(key) === 'true'}
        onChange={(event) => sessionStorage.setItem(key, String(event.currentTarget.checked))}
      />
      <span>{children}</span>
    </label>
  );
}

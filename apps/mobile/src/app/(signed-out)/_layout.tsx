export { PlainStack as default } from '@/navigation/plain-stack';

import { v7 } from 'uuid';

/** Later ids sort later, which keeps indexes compact and breaks ties between equal instants. */
export function newId(): string {
  return v7();
}

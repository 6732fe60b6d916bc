/** Something about a file, a sheet or a row, for the editor to read. */
export interface Remark {
  /** Such as `prova.csv, line 7`. */
  place: string;
  message: string;
}

export function describeRemark({ place, message }: Remark): string {
  return `${place}: ${message}`;
}

/** Everything that is wrong with an import, which has changed nothing. */
export class ImportRefused extends Error {
  constructor(readonly faults: Remark[]) {
    const count = faults.length === 1 ? '1 problem' : `${faults.length} problems`;
    super([...faults.map(describeRemark), `Nothing was imported: ${count}.`].join('\n'));
  }
}

export function refuse(place: string, message: string): never {
  throw new ImportRefused([{ place, message }]);
}

const QUOTED_LENGTH = 40;

/** A value from a file, short and without control characters. */
export function quote(value: string): string {
  const short = value.length > QUOTED_LENGTH ? `${value.slice(0, QUOTED_LENGTH)}…` : value;
  return JSON.stringify(short);
}

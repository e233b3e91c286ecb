import type { Page } from '../../contract/common';
import { toPage } from '../libs/paging';

export const pageById = <Row extends { id: number }>(rows: Row[]): Page<Row> =>
  toPage(
    rows,
    row => row.id,
    row => row,
  );

export const pageBySeq = <Row extends { seq: number }>(
  rows: Row[],
): Page<Omit<Row, 'seq'>> =>
  toPage(
    rows,
    row => row.seq,
    ({ seq: _seq, ...item }) => item,
  );

import { PAGE_QUERY_LIMIT } from './paging';

/**
 * `scan` filters a bounded number of rows in result order, which fills a page quickly when matches
 * are frequent. `exhaustive` finds the page wherever its rows are.
 */
export type SearchStrategy = 'scan' | 'exhaustive';

/** Returns the rows of one page. A scan that does not fill the page may have missed matches. */
export async function searchRows<Row>(
  selectRows: (strategy: SearchStrategy) => Promise<Row[]>,
): Promise<Row[]> {
  const scannedRows = await selectRows('scan');
  return scannedRows.length === PAGE_QUERY_LIMIT ? scannedRows : selectRows('exhaustive');
}

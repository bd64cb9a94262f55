import type { ServerContext } from '../../infra/context';
import { type OpenReport, selectOpenReports } from '../reports';

const MAX_LISTED_REPORT_COUNT = 100;

/** Escapes control characters, so that a user's text cannot move the cursor or forge a line. */
function quoteText(text: string): string {
  return JSON.stringify(text).replace(
    /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function formatReport({ mediaUrlSigner }: ServerContext, report: OpenReport): string {
  const lines = [
    `Report ${report.id}`,
    `  from     @${report.reporterHandle} at ${new Date(report.createdAt).toISOString()}`,
    `  reason   ${report.reason}`,
    report.details && `  details  ${quoteText(report.details)}`,
    `  target   ${report.targetType} ${report.targetId} of @${report.ownerHandle}`,
    `  text     ${quoteText(report.targetText)}`,
    report.mediaKey && `  media    ${mediaUrlSigner.signUrl(report.mediaKey)}`,
  ];
  return lines.filter(Boolean).join('\n');
}

export async function formatOpenReports(context: ServerContext): Promise<string> {
  const reports = await selectOpenReports(context.database.read, MAX_LISTED_REPORT_COUNT);
  const [firstReport] = reports;
  if (!firstReport) return 'No open reports.';
  const summary = `Showing ${reports.length} of ${firstReport.totalCount} open reports.`;
  return [...reports.map((report) => formatReport(context, report)), summary].join('\n\n');
}

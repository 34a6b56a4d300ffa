// Usage: npm run content:reports [-- --all]
import { inspect, parseArgs } from 'node:util';
import { groupBy, sortBy } from '@ascentile/rules/collections';
import { convertToPlainText } from '@ascentile/rules/markup';
import { REPORT_REASONS } from '@ascentile/rules/questionReports';
import { toIsoString } from '@ascentile/rules/time';
import { listReports } from '../apps/content/service.js';
import { runCommand } from './runCommand.js';

const STEM_PREVIEW_LENGTH = 100;

function formatReport({ reportedAt, reason, note, isOpen }) {
  const date = toIsoString(reportedAt).slice(0, 10);
  // inspect escapes control characters, which a terminal would otherwise interpret.
  const quotedNote = note && inspect(note, { breakLength: Infinity });
  return [date, !isOpen && '(closed)', REPORT_REASONS[reason], quotedNote]
    .filter(Boolean)
    .join('  ');
}

function printQuestionReports(reports) {
  const [{ questionId, stem }] = reports;
  console.log(`${questionId}: ${convertToPlainText(stem).slice(0, STEM_PREVIEW_LENGTH)}`);
  for (const report of reports) console.log(`  ${formatReport(report)}`);
}

await runCommand(async (context) => {
  const { values } = parseArgs({ options: { all: { type: 'boolean' } } });
  const reports = (await listReports(context)).filter(({ isOpen }) => isOpen || values.all);
  if (reports.length === 0) console.log(values.all ? 'No reports' : 'No open reports');
  const reportsByQuestion = groupBy(reports, ({ questionId }) => questionId);
  sortBy(reportsByQuestion.values(), (group) => -group.length).forEach(printQuestionReports);
});

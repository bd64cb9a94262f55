import type { RtcStatsEntry, RtcStatsSource } from '@/services/rtc-platform';

/** Returns no entries while source is absent or closed, as it is between two connections. */
export async function readStats(source: RtcStatsSource | undefined): Promise<RtcStatsEntry[]> {
  const report = await source?.getStats().catch(() => undefined);
  return Array.from(report?.values() ?? []);
}

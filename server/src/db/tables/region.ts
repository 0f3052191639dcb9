export interface RegionTables {
  region: {
    name: string;
    /** Null until staff choose one; the `TIME_ZONE` setting applies meanwhile. */
    timeZone: string | null;
  };
  /** Every wording there has been. The first is built in, so it has no date. */
  consentNotices: { version: number; text: string; publishedAt: Date | null };
}

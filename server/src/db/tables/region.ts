export interface RegionTables {
  region: {
    name: string;
    /** Null until staff choose one; the `TIME_ZONE` setting applies meanwhile. */
    timeZone: string | null;
  };
}

export interface MediaTables {
  /** A row is written before its files and removed after them, so no crash leaves a file that the sweep cannot find. */
  photos: {
    key: string;
    /** The uploader. Null once the photo is condemned, after which nothing can use it. */
    userId: string | null;
    width: number;
    height: number;
    placeholder: string;
    /** 1 until a check-in or profile first uses it. */
    fresh: number;
    /** When the sweep is to see whether anything still uses it. */
    sweepAt: number | null;
    createdAt: number;
  };
}

export interface EResourceTables {
  eresources: {
    titleId: string;
    licences: number;
    /** The prepared zip that members download. */
    fileKey: string;
    fileSize: number;
    unpackedSize: number;
    fileMd5: string;
    /** Of the file as it was uploaded. */
    mimeType: string;
    originalKey: string;
  };
}

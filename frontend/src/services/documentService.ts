export interface DocumentService {
  /** Renders `html` to an A4 PDF and opens the share sheet. `fileName` ends in `.pdf`. */
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  sharePdf(bytes: Uint8Array, fileName: string): Promise<void>;
  /** Deletes every generated PDF and every photo that the app wrote. */
  deleteGeneratedFiles(): Promise<void>;
}

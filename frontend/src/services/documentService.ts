export interface DocumentService {
  /** Renders `html` to an A4 PDF and opens the share sheet. `fileName` ends in `.pdf`. */
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  sharePdf(bytes: Uint8Array, fileName: string): Promise<void>;
  /** Resolves to the TrueType file of the app's regular font. */
  loadFont(): Promise<Uint8Array>;
  /** Resolves to the digest in lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Resolves to null when no blank form is cached under `sha256`. */
  readCachedTemplate(sha256: string): Promise<Uint8Array | null>;
  cacheTemplate(sha256: string, bytes: Uint8Array): Promise<void>;
  /** Deletes every generated PDF, cached blank form and photo that the app wrote. */
  deleteGeneratedFiles(): Promise<void>;
}

/** Opens provider-hosted pages: card entry, 3-D Secure, payouts and identity. */
export interface HostedPages {
  /**
   * Resolves when the page redirects to `rehang://return` or the user closes
   * it. Neither proves an outcome: the caller asks the server for the result.
   */
  openPage(url: string): Promise<void>;
}

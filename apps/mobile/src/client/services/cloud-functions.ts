export interface CloudFunctions {
  /**
   * Calls a callable function as the signed-in user. Rejects with a CodedError: `unavailable`
   * when the server is unreachable, fails unexpectedly or exceeds `timeoutMs` (default 15 s),
   * otherwise the code of the function's HttpsError, such as `unauthenticated`.
   */
  callFunction(name: string, request: unknown, timeoutMs?: number): Promise<unknown>;
}

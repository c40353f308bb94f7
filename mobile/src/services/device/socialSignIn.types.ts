/** A sign-in that the provider has sent back to the app. */
export interface ProviderReturn {
  query: string;
  secret: string;
}

export interface SocialSignIn {
  from: 'app' | 'web';
  /** Shows the provider's page. Null if the student closed it, or if the reply will come on the next page load. */
  visit(url: string, secret: string): Promise<ProviderReturn | null>;
  /** The reply that this launch of the app was opened with, once. */
  takeReturn(): ProviderReturn | null;
}

/** Who is making a request, or holding a socket. */
export interface SignedInUser {
  id: string;
  email: string;
  displayName: string;
  timezone: string;
  photoKey: string | null;
  createdAt: number;
  /** Names the session that made this request. */
  tokenHash: string;
}

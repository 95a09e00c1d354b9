/** `ann+2@example.com` reaches the same inbox as `ann@example.com`, so both share its limits. */
export function mailboxOf(email: string): string {
  return email.replace(/\+[^@]*@/, '@');
}

export function formatSignInCodeSms(code: string, lifetimeMinutes: number): string {
  return `${code} is your House Hunting code. It works for ${lifetimeMinutes} minutes. Never share it, even with our staff.`;
}

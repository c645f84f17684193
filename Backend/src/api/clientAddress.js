/** Google's front end appends the address that it saw. Earlier entries can be forged. */
export function getClientIpAddress(request) {
  const forwardedFor = request.headers['x-forwarded-for'] ?? '';
  return forwardedFor.split(',').at(-1).trim();
}

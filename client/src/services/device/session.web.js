// A browser never sees its refresh token: the server sets and clears an HttpOnly cookie.

export const TOKEN_DELIVERY = { useCookie: true };

export async function keepRefreshToken() {}

export async function dropRefreshToken() {}

export const proofOfSession = async () => TOKEN_DELIVERY;

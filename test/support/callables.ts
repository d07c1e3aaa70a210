import { FUNCTIONS_URL, LOOPBACK_HOST, PORTS } from '../../dev/addresses';

function postJson(url, body, headers) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  }).then((response) => response.json());
}

export async function createIdToken(userId) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;
  const { idToken } = await postJson(url, {
    token: JSON.stringify({ uid: userId }),
    returnSecureToken: true,
  });
  return idToken;
}

/** Calls a function in the emulator over HTTP, and returns its `{ result }` or `{ error }`. */
export function postCallable(name, data, idToken) {
  return postJson(
    `${FUNCTIONS_URL}/${name}`,
    { data },
    idToken && { Authorization: `Bearer ${idToken}` },
  );
}

import { DEVELOPMENT_ENVIRONMENT } from '../dev/developmentEnvironment';

export const EMAIL = 'owner@example.com';

/** An HTTP client for the API. Each request resolves to `{ status, headers, body }`. */
export function createTestClient(serverUrl, inbox) {
  async function sendRequest(method, path, { token, body, headers, signal } = {}) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      signal,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await (isJson ? response.json() : response.text()),
    };
  }

  function sendAsAdmin(method, path, body) {
    const token = DEVELOPMENT_ENVIRONMENT.ADMIN_TOKEN;
    return sendRequest(method, `/admin/subscriptions${path}`, { token, body });
  }

  const client = {
    sendRequest,
    requestCode: (email = EMAIL, headers) =>
      sendRequest('POST', '/sign-in-codes', { body: { email }, headers }),
    submitCode: (code, email = EMAIL) =>
      sendRequest('POST', '/sessions', { body: { email, code } }),
    getEntitlement: (token) => sendRequest('GET', '/entitlement', { token }),
    recordPayment: (subscriptionId, payment = { paymentId: 'BANK-1' }) =>
      sendAsAdmin('POST', `/${subscriptionId}/payments`, payment),
    cancelSubscription: (subscriptionId) => sendAsAdmin('POST', `/${subscriptionId}/cancel`),

    async listSubscriptions(filter = {}) {
      const response = await sendAsAdmin('GET', `?${new URLSearchParams(filter)}`);
      return response.body.subscriptions;
    },
    async receiveCode(email = EMAIL) {
      await client.requestCode(email);
      return inbox.getLatestCode();
    },
    async signIn(email = EMAIL) {
      const response = await client.submitCode(await client.receiveCode(email), email);
      return response.body;
    },
    async startCheckout(email = EMAIL) {
      const { token } = await client.signIn(email);
      const response = await sendRequest('POST', '/checkouts', { token });
      return { token, checkoutPath: response.body.checkoutPath };
    },
    async createPendingSubscription(email = EMAIL) {
      const checkout = await client.startCheckout(email);
      const headers = { 'content-type': 'application/x-www-form-urlencoded' };
      await sendRequest('POST', checkout.checkoutPath, { headers });
      const [{ subscriptionId }] = await client.listSubscriptions({ email });
      return { ...checkout, subscriptionId };
    },
    async createActiveSubscription(email = EMAIL) {
      const subscription = await client.createPendingSubscription(email);
      await client.recordPayment(subscription.subscriptionId);
      return subscription;
    },
  };
  return client;
}

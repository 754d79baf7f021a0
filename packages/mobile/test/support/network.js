// The phone's network. Import it before the app, which takes axios's adapter as it loads.
import { request as send } from 'node:http';
import axios from 'axios';

export const network = {
  /** Answers each request; a test may put its own in. */
  answer: askStandIn,
  /** The server's clock less the phone's. */
  serverAhead: 0,
  /** The replies still on their way. */
  pending: new Set(),
};

export const serverNow = () => Date.now() + network.serverAhead;

function read(url, options, body) {
  return new Promise((resolve, reject) => {
    send(url, { ...options, agent: false }, async response => {
      let text = '';
      for await (const chunk of response.setEncoding('utf8')) text += chunk;
      resolve({
        status: response.statusCode,
        headers: response.headers,
        data: text,
      });
    })
      .on('error', reject)
      .end(body);
  });
}

/** The stand-in is shared, so it is only read. Its `Date` follows the test's clock. */
export async function askStandIn({ method, url, headers, data }) {
  if (method !== 'get' && url !== '/places/dockets')
    throw new Error('Only reads reach the stand-in');
  const reply = await read(
    process.env.STAND_IN_URL + url,
    { method, headers: headers.toJSON() },
    data
  );
  const date = new Date(serverNow()).toUTCString();
  return { ...reply, headers: { ...reply.headers, date } };
}

axios.defaults.adapter = request => {
  const reply = Promise.resolve().then(() => network.answer(request));
  const done = reply.catch(() => {}).then(() => network.pending.delete(done));
  network.pending.add(done);
  return reply;
};

import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import express from 'express';

import { startListener } from '../http/listener';

// Node publishes each request here before it calls the request listener.
const REQUEST_CHANNEL = 'http.server.request.start';

test.each(['request', 'response'])(
  'a %s is created with the prototype that Express would give it',
  async (messageName) => {
    const app = express();
    const listener = await startListener(app, '127.0.0.1', 0);
    const readPrototype = jest.fn((messages) => Object.getPrototypeOf(messages[messageName]));
    subscribe(REQUEST_CHANNEL, readPrototype);

    await fetch(listener.url, { method: 'HEAD' });
    unsubscribe(REQUEST_CHANNEL, readPrototype);
    await listener.drain();

    expect(readPrototype.mock.results[0].value).toBe(app[messageName]);
  },
);

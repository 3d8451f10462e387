// Hosts desktop/dist as docs/desktop.md describes, with the policy that is written there.
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const API_PREFIX = '/api';
const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
  '.webmanifest': 'application/manifest+json',
};

export type DesktopHost = Awaited<ReturnType<typeof startDesktopHost>>;

function readDocumentedPolicy() {
  const manual = readFileSync(path.join(ROOT_DIRECTORY, 'docs/desktop.md'), 'utf8');
  return /^Content-Security-Policy: (.+)$/m.exec(manual)[1];
}

function proxyRequest(request: IncomingMessage, response: ServerResponse, url: string) {
  const { method, headers } = request;
  const apiRequest = sendRequest(url, { method, headers, agent: false }, (apiResponse) => {
    response.writeHead(apiResponse.statusCode, apiResponse.headers);
    apiResponse.pipe(response);
  });
  apiRequest.on('error', () => response.destroy());
  response.on('close', () => apiRequest.destroy());
  request.pipe(apiRequest);
}

/** Listens on a free loopback port, and forwards /api to `apiUrl`. */
export async function startDesktopHost(apiUrl: string) {
  const policy = readDocumentedPolicy();
  let releaseNumber = 1;
  let isReachable = true;

  function serveFile(pathname: string, response: ServerResponse) {
    const filePath = path.extname(pathname) ? pathname : '/index.html';
    const absolutePath = path.join(ROOT_DIRECTORY, 'desktop/dist', filePath);
    const contentType = CONTENT_TYPES[path.extname(filePath)];
    if (!contentType || !existsSync(absolutePath)) return response.writeHead(404).end();
    response.writeHead(200, {
      'Content-Type': contentType,
      'Content-Security-Policy': policy,
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'no-cache',
    });
    if (filePath === '/sw.js') response.write(`// Release ${releaseNumber}\n`);
    return response.end(readFileSync(absolutePath));
  }

  const server = createServer((request, response) => {
    if (!isReachable) {
      response.destroy();
    } else if (request.url.startsWith(`${API_PREFIX}/`)) {
      proxyRequest(request, response, apiUrl + request.url.slice(API_PREFIX.length));
    } else {
      serveFile(new URL(request.url, 'http://localhost').pathname, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Changes the bytes of sw.js, as every new export does. */
    publishRelease: () => void releaseNumber++,
    /** Unlike `context.setOffline`, this also cuts off the service worker. */
    setIsReachable: (value: boolean) => {
      isReachable = value;
      server.closeAllConnections();
    },
    stop: () => server.close().closeAllConnections(),
  };
}

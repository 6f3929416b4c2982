// Preloaded into the Firebase CLI. With --inspect-functions it names the target function over IPC and then forwards the
// request. On a kept-alive socket the request can overtake that message and reach the previous function; on a new
// connection it cannot.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });

// The CLI's child processes need no preload, and some run outside the checkout, where it would not resolve.
delete process.env.NODE_OPTIONS;

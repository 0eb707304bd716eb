export const createWebSocket = (url) => new WebSocket(url);

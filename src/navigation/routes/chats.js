export const chatRoutes = {};

export const buyerChatRoutes = {};

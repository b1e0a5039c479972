import { ChatScreen } from '../../screens/Chat/ChatScreen';
import { NewChatScreen } from '../../screens/Chat/NewChatScreen';
import { ChatsScreen } from '../../screens/Chats/ChatsScreen';
import { DocumentsScreen } from '../../screens/Documents/DocumentsScreen';
import { DocumentViewerScreen } from '../../screens/Documents/DocumentViewerScreen';

export const chatRoutes = {
  Chat: { component: ChatScreen, path: 'chats/:threadId' },
  DocumentViewer: { component: DocumentViewerScreen },
};

export const buyerChatRoutes = {
  Chats: { component: ChatsScreen, path: 'chats' },
  NewChat: { component: NewChatScreen, path: 'new-chat/:professionalId' },
  Documents: { component: DocumentsScreen, path: 'documents', parse: { stageIndex: Number } },
};

export type { MessageContent } from './message-content.ts';
export {
  formatCoordinates,
  type RenderedMessage,
  renderMessage,
} from './render-message.ts';
export { REPLY_TEXTS, renderSignInCode } from './wording.ts';

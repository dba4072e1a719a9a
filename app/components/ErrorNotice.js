import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import Notice from './Notice.js';

/** Shows and announces the cause of a failed action; nothing while `error` is null. */
export default function ErrorNotice({ error, ...props }) {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  return message && <Notice role="alert" tone="danger" message={message} {...props} />;
}

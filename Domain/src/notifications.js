/** The whole text of a push: it must hold neither the reply nor a handle. */
export const REPLY_NOTICE = 'Someone replied to your pulse.';

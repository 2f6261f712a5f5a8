/** The property of `window` through which the app passes a command to the page script. */
export const COMMAND_HANDLER_NAME = '__awhileRunCommand';

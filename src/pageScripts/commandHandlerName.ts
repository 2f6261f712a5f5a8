/** The property of `window` through which the app passes a command to the page script. */
export const COMMAND_HANDLER_NAME = '__awhileRunCommand';

/** The property of `window` through which the app passes the find script, ahead of each `find` command. */
export const FIND_LOADER_NAME = '__awhileLoadFindScript';

/** A browser runs nothing for a closed page, and a hidden tab keeps its socket. */
export function setUpBackgroundCheck() {}

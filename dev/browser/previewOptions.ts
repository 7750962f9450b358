// The router rewrites the URL, so its parameters are copied before the first render.
new URLSearchParams(window.location.search).forEach((value, name) => sessionStorage.setItem(`option:${name}`, value));

/** Returns a preview option. A URL parameter sets it, and it lasts through the tab's navigations and reloads. */
export function readPreviewOption(name: string): string | null {
  return sessionStorage.getItem(`option:${name}`);
}

/* global LOADER_OPTIONS -- defined by writePages.ts */

/**
 * Inlined into every page. Finds the base path, which is some prefix of the page's path, by loading the bundle from it.
 * The prefix before a route name is tried first. The integrity check rejects the HTML that hosts send for missing files.
 */
function loadApp({ bundle, integrity, links, routeNames }) {
  const segments = location.pathname.split('/').filter(Boolean);
  const routeIndex = segments.findLastIndex((segment) => routeNames.includes(segment));
  const directoryLength = segments.length - (location.pathname.endsWith('/') ? 0 : 1);
  const prefixLengths = new Set([routeIndex, directoryLength, segments.length, ...[...segments.keys()].reverse()]);
  prefixLengths.delete(-1);

  function appendElement(tagName, properties) {
    document.head.append(Object.assign(document.createElement(tagName), properties));
  }

  function loadBundle([prefixLength, ...otherLengths]) {
    if (prefixLength === undefined) {
      document.body.textContent = "Fluid Lab couldn't load. Check your connection and reload this page.";
      return;
    }
    const basePath = ['', ...segments.slice(0, prefixLength)].join('/');
    self.BASE_PATH = basePath;
    appendElement('script', {
      integrity,
      src: `${basePath}/${bundle}`,
      onerror: () => loadBundle(otherLengths),
      onload: () => {
        for (const { rel, href } of links) appendElement('link', { rel, href: `${basePath}/${href}` });
        navigator.serviceWorker?.register(`${basePath}/service-worker.js`).catch(console.warn);
      },
    });
  }

  loadBundle([...prefixLengths]);
}

loadApp(LOADER_OPTIONS);

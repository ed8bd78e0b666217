import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

export type LazyComponent<Props> = ComponentType<Props> & {
  /** Loads the component before its first use, which then renders at once. */
  preload(): Promise<void>;
};

/**
 * Renders nothing until the component has loaded, and passes a failure to the nearest error
 * boundary. It replaces `React.lazy`, because Suspense holds content back for at least 300 ms.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): LazyComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    loadedComponent = await importComponent();
  }

  function Loader(props: Props): ReactElement | null {
    // React Compiler cannot track `loadedComponent`.
    'use no memo';
    const [isLoaded, setIsLoaded] = useState(loadedComponent !== undefined);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!isLoaded) preload().then(() => setIsLoaded(true), showBoundary);
    }, [isLoaded, showBoundary]);
    return isLoaded && loadedComponent ? createElement(loadedComponent, props) : null;
  }

  return Object.assign(Loader, { preload });
}

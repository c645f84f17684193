/** Runs in the page. Counts re-renders of PulseCard through the hook that React DevTools uses. */
export function installRenderCounter() {
  const renderedProps = new WeakSet();
  window.cardRenderCount = 0;

  function visitFiber(fiber) {
    const isPulseCard = fiber.memoizedProps?.pulse && fiber.memoizedProps.onOpen;
    if (!isPulseCard) {
      for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
      return;
    }
    // Each render gives the card's root element a new props object.
    const { memoizedProps } = fiber.child;
    if (fiber.alternate && !renderedProps.has(memoizedProps)) window.cardRenderCount += 1;
    renderedProps.add(memoizedProps);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => visitFiber(root.current),
  };
}

export function countCardRenders(page) {
  return page.evaluate(() => window.cardRenderCount);
}

import { Profiler, type PropsWithChildren } from 'react';

/** The part of react-test-renderer's `ReactTestInstance` that the counter reads. */
interface RenderedElement {
  type: unknown;
  props: object;
  children: (RenderedElement | string)[];
}

export interface RenderReport {
  commitCount: number;
  /** Host elements, on covered screens too, that mounted, received a new props object or changed their text. */
  updatedElementCount: number;
  /** The text of the `Text` elements among them, in tree order. */
  updatedTexts: string[];
}

function getTextContent(node: RenderedElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function listHostElements(node: RenderedElement | string): RenderedElement[] {
  if (typeof node === 'string') return [];
  const descendants = node.children.flatMap(listHostElements);
  return typeof node.type === 'string' ? [node, ...descendants] : descendants;
}

function captureHostElements(root: RenderedElement) {
  return new Map(
    listHostElements(root).map((element) => [
      element,
      { props: element.props, text: element.type === 'Text' ? getTextContent(element) : undefined },
    ]),
  );
}

/** Measures the rendering of everything inside `RenderProfiler`. */
export function createRenderCounter() {
  let commitCount = 0;

  function countCommit(): void {
    commitCount += 1;
  }

  function RenderProfiler({ children }: PropsWithChildren) {
    return (
      <Profiler id="app" onRender={countCommit}>
        {children}
      </Profiler>
    );
  }

  /** A render creates new props objects, so this also detects one that changes nothing on screen. */
  async function measureRenders(
    root: RenderedElement,
    action: () => Promise<unknown>,
  ): Promise<RenderReport> {
    const initialCommitCount = commitCount;
    const initialElements = captureHostElements(root);
    await action();
    const updatedElements = [...captureHostElements(root)].filter(([element, { props, text }]) => {
      const initial = initialElements.get(element);
      return initial?.props !== props || initial.text !== text;
    });
    return {
      commitCount: commitCount - initialCommitCount,
      updatedElementCount: updatedElements.length,
      updatedTexts: updatedElements.flatMap(([, { text }]) => text ?? []),
    };
  }

  return { RenderProfiler, measureRenders, getCommitCount: () => commitCount };
}

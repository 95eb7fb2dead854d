import { act, render } from '@testing-library/react-native';
import { useLayoutEffect, useRef } from 'react';
import { createStore } from 'zustand';
import { ScrollContext } from '../contexts/ScrollContext';
import { useViewportFirstState } from './useViewportFirstState';

const selectCount = state => state.count;

test('commits the views in the viewport before the others', async () => {
  const store = createStore(() => ({ count: 0 }));
  const commits = [];

  function Counter({ name }) {
    const count = useViewportFirstState(store, selectCount, useRef(name));
    useLayoutEffect(() => {
      commits.push(`${name} ${count}`);
    }, [name, count]);
    return null;
  }

  render(
    <ScrollContext value={{ isInViewport: view => view === 'visible' }}>
      <Counter name="hidden" />
      <Counter name="visible" />
    </ScrollContext>,
  );
  await act(async () => store.setState({ count: 1 }));
  expect(commits).toEqual(['hidden 0', 'visible 0', 'visible 1', 'hidden 1']);
});

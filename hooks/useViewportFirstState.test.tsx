import { act, render } from '@testing-library/react-native';
import { useLayoutEffect, useRef } from 'react';
import { createStore } from 'zustand';
import ScrollContent from '../components/ScrollContent';
import { useViewportFirstState } from './useViewportFirstState';

const selectCount = state => state.count;

test('commits the views in the viewport before the others', async () => {
  const store = createStore(() => ({ count: 0 }));
  const updatedNames = [];

  function Counter({ name, top }) {
    const viewRef = useRef({
      getBoundingClientRect: () => ({ top, height: 200 }),
    });
    const count = useViewportFirstState(store, selectCount, viewRef);
    useLayoutEffect(() => {
      if (count === 1) {
        updatedNames.push(name);
      }
    }, [name, count]);
    return null;
  }

  render(
    <ScrollContent>
      <Counter name="above" top={-500} />
      <Counter name="below" top={5000} />
      <Counter name="partly visible" top={-100} />
      <Counter name="visible" top={300} />
    </ScrollContent>,
  );
  await act(async () => store.setState({ count: 1 }));
  expect(updatedNames).toEqual(['partly visible', 'visible', 'above', 'below']);
});

/** One test for each fix in patches/recoil, in each build that the patch touches. */
import { act, cleanup, render, screen } from '@testing-library/react-native/pure';
import { Suspense } from 'react';
import { Text } from 'react-native';

afterEach(cleanup);

describe.each(['native', 'cjs', 'es'])('the %s build', build => {
  const { atom, RecoilRoot, useRecoilValue } = require(`recoil/${build}`);
  const Value = ({ state }) => <Text>{useRecoilValue(state)}</Text>;
  const show = state =>
    render(
      <RecoilRoot>
        <Suspense fallback={<Text>waiting</Text>}>
          <Value state={state} />
        </Suspense>
      </RecoilRoot>,
    );

  test('renders on React 19', () => {
    show(atom({ key: 'plain', default: 'ready' }));
    expect(screen.getByText('ready')).toBeTruthy();
  });

  test('wakes from Suspense where there is no Window', async () => {
    let arrive;
    show(atom({ key: 'later', default: new Promise(resolve => (arrive = resolve)) }));
    expect(screen.getByText('waiting')).toBeTruthy();
    await act(async () => arrive('arrived'));
    expect(await screen.findByText('arrived')).toBeTruthy();
  });
});

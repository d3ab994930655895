import { act, renderHook } from '@testing-library/react-native';
import { useSession } from '../../../lib/session';
import { useNewSource } from '../use-new-source';

jest.mock('../../../lib/notifications', () => ({}));

test('a secret that arrives after a change of company shows only in its own, until signing out', () => {
    const memberships = ['1', '2'].map((id) => ({
        id,
        companyId: id,
        company: { id },
    }));
    const change = (session) => act(() => useSession.setState(session));
    change({ user: { id: '1' }, memberships, companyId: '1' });
    const { result } = renderHook(useNewSource);
    const shown = () => result.current[0];
    const [, receive] = result.current;

    change({ companyId: '2' });
    act(() => receive({ secret: 'of the first' }));
    expect(shown()).toBeUndefined();

    change({ companyId: '1' });
    expect(shown()).toEqual({ secret: 'of the first' });

    change({ user: null });
    expect(shown()).toBeUndefined();
});

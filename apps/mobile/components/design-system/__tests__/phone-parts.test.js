import DateTimePicker from '@react-native-community/datetimepicker';
import { createI18n } from '@tachomira/locales';
import {
    fireEvent,
    fireEventAsync,
    render,
    screen,
} from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateField, FormSheet, OptionSheet, TextField } from '..';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const show = (element) =>
    render(
        <I18nextProvider i18n={createI18n()}>
            <SafeAreaInsetsContext value={INSETS}>
                {element}
            </SafeAreaInsetsContext>
        </I18nextProvider>,
    );

test("Android's Back asks before it closes a sheet with unsaved text", async () => {
    const onClose = jest.fn();
    show(
        <FormSheet dirty onClose={onClose} open title="Add a comment">
            <TextField label="Comment" value="Road closed" />
        </FormSheet>,
    );
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Road closed');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).not.toHaveBeenCalled();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Discard' }));
    expect(onClose).toHaveBeenCalledTimes(1);
});

test("the system's picker opens on the field's date and gives a calendar date back", () => {
    const onChange = jest.fn();
    show(<DateField label="From" onChange={onChange} value="2026-03-04" />);

    fireEvent.press(screen.getByRole('button', { name: 'From: 4 Mar 2026' }));
    const picker = screen.UNSAFE_getByType(DateTimePicker);
    expect(picker.props.value.getDate()).toBe(4);

    fireEvent(picker, 'valueChange', {}, new Date('2026-03-09T12:00:00Z'));
    expect(onChange).toHaveBeenCalledWith('2026-03-09');
});

test('a long list of options is searched without regard to case or accents', () => {
    const typed = {
        pawel: 'Paweł',
        soren: 'Søren',
        STRASS: 'Straß',
        stefan: 'Ștefan',
        νικ: 'Νίκος',
    };
    const options = [...Object.values(typed), ...'1234567'].map((label) => ({
        label,
        value: label,
    }));
    show(<OptionSheet open options={options} title="Driver" />);

    for (const [text, name] of Object.entries(typed)) {
        fireEvent.changeText(screen.getByLabelText('Search'), text);
        expect(screen.getByRole('radio')).toHaveTextContent(name);
    }
});

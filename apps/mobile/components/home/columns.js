import { Children } from 'react';
import { View } from 'react-native';

/** Gives each child a column if `isSplit`, and otherwise stacks them. */
export function Columns({ isSplit, children }) {
    const columns = Children.toArray(children);
    // A lone column fills the screen, so that an empty state sits in its middle.
    const stacked = columns.length === 1 ? 'grow' : '';

    return (
        <View
            className={`grow gap-2.5 ${isSplit ? 'flex-row items-start gap-x-4' : ''}`}
        >
            {columns.map((column) => (
                <View
                    className={`gap-2.5 ${isSplit ? 'flex-1' : stacked}`}
                    key={column.key}
                >
                    {column}
                </View>
            ))}
        </View>
    );
}

import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { TONES } from './theme';

function CardHeading({ title, action, className = '' }) {
    if (!title && !action) return null;

    return (
        <View
            className={`flex-row flex-wrap items-center justify-between gap-2 ${className}`}
        >
            <Text
                className="shrink"
                level={title ? 2 : undefined}
                variant="eyebrow"
            >
                {title}
            </Text>
            {action}
        </View>
    );
}

export function Card({
    title,
    action,
    tone,
    className = '',
    children,
    ...props
}) {
    const border = tone ? TONES[tone].border : 'border-line';

    return (
        <View
            className={`bg-card gap-2.5 rounded-lg border p-3.5 ${border} ${className}`}
            {...props}
        >
            {tone && (
                <View
                    className={`pointer-events-none absolute inset-0 rounded-lg ${TONES[tone].tint}`}
                />
            )}
            <CardHeading action={action} title={title} />
            {children}
        </View>
    );
}

export function Divider({ className = '' }) {
    return <View className={`bg-line h-px ${className}`} />;
}

/** Rows with a hairline between them. They reach into their parent's padding, as a pressed row does. */
export function Rows({ children, ...props }) {
    return (
        <View className="-mx-3.5" {...props}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider className="mx-3.5" />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}

export function RowCard({ title, action, className = '', children, ...props }) {
    return (
        <View
            className={`border-line bg-card overflow-hidden rounded-lg border px-3.5 ${className}`}
            {...props}
        >
            <CardHeading action={action} className="pt-3.5" title={title} />
            <Rows>{children}</Rows>
        </View>
    );
}

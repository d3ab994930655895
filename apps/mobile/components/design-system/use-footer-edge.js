import { useRef, useState } from 'react';

/** Gives a pinned footer the class `edge`, a hairline while the ScrollView with `measures` runs on under it. */
export function useFooterEdge() {
    const heights = useRef({});
    const [runsOn, setRunsOn] = useState(false);

    function measure(changed) {
        const { content, frame } = Object.assign(heights.current, changed);
        setRunsOn(content > frame + 1);
    }

    return {
        edge: `border-t ${runsOn ? 'border-line' : 'border-transparent'}`,
        measures: {
            onContentSizeChange: (_, content) => measure({ content }),
            onLayout: ({ nativeEvent }) =>
                measure({ frame: nativeEvent.layout.height }),
        },
    };
}

import { FileView } from './file-view';

export default function FileScreen({ route, navigation }) {
    const { fileId } = route.params;

    // The user may have come here from this file's Analysis, which is gone too.
    function leaveFile() {
        const { routes } = navigation.getState();
        const first = routes.findIndex(
            ({ params }) => params?.fileId === fileId,
        );
        navigation.pop(routes.length - first);
    }

    return (
        <FileView
            key={fileId}
            fileId={fileId}
            onBack={navigation.goBack}
            onDeleted={leaveFile}
        />
    );
}

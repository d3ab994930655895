import { FileView } from './file-view';

export default function FileScreen({ route, navigation }) {
    const { fileId } = route.params;

    return (
        <FileView
            key={fileId}
            fileId={fileId}
            onBack={navigation.goBack}
            onDeleted={navigation.goBack}
        />
    );
}

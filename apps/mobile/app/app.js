import '../global.css';
import { Text, View } from 'react-native';

export function App() {
    return (
        <View className="bg-page flex-1 p-8">
            <Text className="text-brand text-2xl">Tachomira</Text>
        </View>
    );
}

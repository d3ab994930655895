import { DriverDetail } from './driver-detail';

export default function DriverScreen({ route, navigation }) {
    return (
        <DriverDetail
            key={route.params.driverId}
            onBack={navigation.goBack}
            params={route.params}
            setParams={navigation.setParams}
        />
    );
}

import { VehicleDetail } from './vehicle-detail';

export default function VehicleScreen({ route, navigation }) {
    return (
        <VehicleDetail
            key={route.params.vehicleId}
            onBack={navigation.goBack}
            params={route.params}
            setParams={navigation.setParams}
        />
    );
}

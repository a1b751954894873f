// Reopens the screen that was taking a photo when Android closed the app behind the camera.

import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useAccountData } from "../../context/AccountDataContext";
import { takeInterruptedRoute } from "../../services/offline/pickedPhotos";

export default function useReturnToPicker() {
  const navigation = useNavigation();
  const { accountId } = useAccountData();
  useEffect(() => {
    takeInterruptedRoute(accountId).then(
      (route) => route && navigation.navigate(route.name, route.params),
    );
  }, [navigation, accountId]);
}

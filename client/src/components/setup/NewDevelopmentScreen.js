// Adds another development.

import NewDevelopmentForm from "./NewDevelopmentForm";

export default function NewDevelopmentScreen({ navigation }) {
  return <NewDevelopmentForm onCreated={navigation.goBack} />;
}

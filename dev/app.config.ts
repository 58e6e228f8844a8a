// dev/ is its own Expo project root, so that no release bundle can contain it.
import "tsx/cjs";

export { baseConfig as default } from "../app.config";

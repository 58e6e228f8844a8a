/** The namespaces of the language that this directory is named after. */

import account from "./account.json";
import auth from "./auth.json";
import blog from "./blog.json";
import breach from "./breach.json";
import common from "./common.json";
import devices from "./devices.json";
import errors from "./errors.json";
import format from "./format.json";
import help from "./help.json";
import history from "./history.json";
import home from "./home.json";
import language from "./language.json";
import lock from "./lock.json";
import monitor from "./monitor.json";
import notifications from "./notifications.json";
import servers from "./servers.json";
import settings from "./settings.json";
import shield from "./shield.json";
import splitTunneling from "./splitTunneling.json";
import subscription from "./subscription.json";
import tunnel from "./tunnel.json";
import ui from "./ui.json";

export const namespaces = {
  account,
  auth,
  blog,
  breach,
  common,
  devices,
  errors,
  format,
  help,
  history,
  home,
  language,
  lock,
  monitor,
  notifications,
  servers,
  settings,
  shield,
  splitTunneling,
  subscription,
  tunnel,
  ui,
};

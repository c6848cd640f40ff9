import { LOOPBACK_ENVIRONMENT } from "../../dev/loopbackEnvironment";

Object.assign(process.env, LOOPBACK_ENVIRONMENT);
